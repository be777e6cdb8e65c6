export * from "./attention.js";
export * from "./availability.js";
export * from "./board.js";
export * from "./moves.js";
export * from "./occupancy.js";
export * from "./replacements.js";
export * from "./slots.js";
