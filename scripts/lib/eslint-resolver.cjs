const { createRequire, isBuiltin } = require("node:module");

// The import plugin's own resolver ignores "exports", by which the workspaces name their entry points.
exports.interfaceVersion = 2;
exports.resolve = (source, file) => {
  if (isBuiltin(source)) return { found: true, path: null };
  try {
    return { found: true, path: createRequire(file).resolve(source) };
  } catch {
    return { found: false };
  }
};
