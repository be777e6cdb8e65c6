import { createAction } from "@reduxjs/toolkit";

/** The user has left this device, by choice or not: every slice forgets them. */
export const userForgotten = createAction("userForgotten");
