export { StandIn } from "./standIn.js";
export * from "./testCompany.js";
