import IconRow from "./IconRow";
import Sheet from "./Sheet";

/** `actions` are `{ label, icon, detail, danger, disabled, onPress }`. Choosing one closes the menu first. */
export default function ActionMenu({ actions, onClose, ...rest }) {
  return (
    <Sheet padded={false} onClose={onClose} {...rest}>
      {actions.filter(Boolean).map(({ danger, onPress, ...action }) => (
        <IconRow
          key={action.label}
          chevron={false}
          tone={danger ? "danger" : "accent"}
          {...action}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
