export const changePassword = (replica, { current, next }) =>
  replica.request({ method: "POST", url: "/auth/password", data: { current, next } });
