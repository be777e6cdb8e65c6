import { createContext } from "react";
import themes from "./themes";

export default createContext(themes.light);
