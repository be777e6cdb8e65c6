import { Component } from "react";
import { Translation } from "react-i18next";
import { reportError } from "../../libs/crashReports";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";

/** Keeps one screen's failure from closing the app. It is a class because React has no hook for this. */
export default class CrashBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    const onPress = () => this.setState({ hasFailed: false });
    return (
      <Translation ns="fieldwork">
        {(t) => (
          <Screen title={t("appName")} back={this.props.back}>
            <EmptyState
              icon="warning-outline"
              title={t("crash.title")}
              text={t("crash.text")}
              action={{ label: t("crash.retry"), onPress }}
            />
          </Screen>
        )}
      </Translation>
    );
  }
}

/** A navigator's `screenLayout`. */
export const withCrashBoundary = ({ children, navigation }) => (
  <CrashBoundary back={navigation.canGoBack()}>{children}</CrashBoundary>
);
