/** A signature is printed, so it is dark ink on white in either theme. */
export default { sheet: "#FFFFFF", ink: "#111827", faint: "#5F6675", rule: "#E5E7EB" };
