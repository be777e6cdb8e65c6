import { useTranslation } from "react-i18next";
import themedStyles from "../../assets/theme/themedStyles";
import BrowserControl from "./BrowserControl";
import Icon from "./Icon";

/** A real select, which brings arrow keys, type-ahead and a phone browser's own chooser. */
export default function ChoiceInput({ options, chosen, onChange, placeholder, ...rest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BrowserControl
      tag="select"
      value={options.indexOf(chosen)}
      onChange={(event) => onChange(options[event.target.value].id)}
      trailing={<Icon name="chevron-down" size={18} tone="muted" style={styles.arrow} />}
      style={[styles.select, !chosen && styles.unset]}
      {...rest}
    >
      {chosen ? null : (
        <option value={-1} disabled>
          {placeholder ?? t("choose")}
        </option>
      )}
      {options.map(({ id, label, disabled }, index) => (
        <option key={String(id)} value={index} disabled={disabled}>
          {label}
        </option>
      ))}
    </BrowserControl>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  select: { paddingRight: 36, textOverflow: "ellipsis", cursor: "pointer" },
  unset: { color: colors.textMuted },
  arrow: { position: "absolute", right: space.md, pointerEvents: "none" },
}));
