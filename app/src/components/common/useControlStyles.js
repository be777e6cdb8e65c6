import themedStyles from "../../assets/theme/themedStyles";

/** The box that every kind of input is drawn in. */
export default themedStyles(({ colors, radius, size, space, type }) => ({
  box: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  pill: {
    borderRadius: radius.pill,
    borderColor: colors.track,
    backgroundColor: colors.track,
    paddingHorizontal: space.xs,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.page },
  leading: { marginLeft: space.md, marginRight: -space.xs },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: space.md,
    paddingVertical: 10,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: "top" },
}));
