import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

/**
 * A layer over the whole app that Android's Back closes. It is a portal because iOS presents only one
 * native modal at a time, and a question is often asked while a sheet is open.
 */
export default function Overlay({ label, onClose, children }) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);

  // A portal draws elsewhere in the tree, so the caller's screen is handed on.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
