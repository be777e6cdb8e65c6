/** The icon that goes with a notice of each tone, so that colour is never the only sign. */
export default {
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
  info: "information-circle",
};
