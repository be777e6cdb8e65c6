const nothing = () => {};

export default { success: nothing, error: nothing, impact: nothing, selection: nothing };
