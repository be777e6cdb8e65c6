import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const NODE_MODULES = ["node:*"];
const UI_LIBRARIES = ["react", "react-*", "expo", "expo-*", "@react-*/*", "@reduxjs/*"];

const COLOUR = "/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})|(rgb|hsl)a?\\(.*)$/i";
const NO_COLOURS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  "Property[key.name=/[cC]olor$/] > Literal[value=/^(white|black|red|green|blue|gr[ae]y|orange|yellow)$/]",
].map((selector) => ({ selector, message: "Take colours from the theme." }));

const NO_TEXT = [
  "JSXText[value=/[A-Za-z]/]",
  ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[A-Za-z]/]",
  "JSXAttribute[name.name=/^(label|title|placeholder|aria-label|accessibility(Label|Hint))$/] > Literal[value=/[A-Za-z]/]",
].map((selector) => ({ selector, message: "Text that users read comes from i18next." }));

/** Limits a layer to itself and the layers that it may use: app → replica → domain ← server. */
function layer(name, { uses = [], bans = [] }) {
  const forbidden = ["app", "replica", "domain", "server", "testing", "e2e", "bench"].filter(
    (other) => other !== name && !uses.includes(other),
  );
  const message = `${name}/ may not depend on this.`;
  const packages = [...forbidden.map((other) => `@fieldplan/${other}`), ...bans];
  return {
    files: [`${name}/{src,bin}/**`, `${name}/*.js`],
    ignores: ["**/*.config.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: [{ target: name, from: forbidden, message }] },
      ],
      "no-restricted-imports": ["error", { patterns: [{ group: packages, message }] }],
    },
  };
}

export default [
  { ignores: ["app/{dist,android,ios,.expo}/", "data/", "test-results/", ".cache/"] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: "latest", sourceType: "module" },
    plugins: { import: imports },
    settings: {
      "import/resolver": { [`${import.meta.dirname}/scripts/lib/eslint-resolver.cjs`]: {} },
      // Parsing dependencies is slow, and React Native's Flow source cannot be parsed at all.
      "import/ignore": ["node_modules", "\\.(json|png|ttf)$"],
    },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "no-var": "error",
      "prefer-const": "error",
      "import/default": "error",
      "import/export": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-unresolved": ["error", { ignore: ["^(?!\\.|@fieldplan/)"] }],
    },
  },

  {
    ignores: ["app/**", "domain/src/**", "replica/src/**"],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: ["domain/src/**", "replica/src/**"],
    languageOptions: { globals: globals["shared-node-browser"] },
  },
  // Functions handed to page.evaluate run in the browser.
  { files: ["{e2e,bench,scripts}/**"], languageOptions: { globals: globals.browser } },
  { ignores: ["app/**"], rules: { "import/extensions": ["error", "ignorePackages"] } },

  {
    files: ["app/**/*.js"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals["shared-node-browser"],
        __DEV__: "readonly",
        cancelAnimationFrame: "readonly",
        process: "readonly",
        requestAnimationFrame: "readonly",
        require: "readonly",
      },
    },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-duplicate-props": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  { files: ["app/**/*.web.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["app/test/**", "app/**/*.test.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["app/*.config.js", "**/*.cjs"],
    languageOptions: { sourceType: "commonjs", globals: globals.node },
  },
  {
    files: ["app/src/**/*.js", "app/App.js"],
    ignores: ["app/src/assets/theme/**", "**/*.test.js"],
    rules: { "no-restricted-syntax": ["error", ...NO_COLOURS, ...NO_TEXT] },
  },

  layer("app", { uses: ["replica", "domain"], bans: [...NODE_MODULES, "@fieldplan/replica/node"] }),
  layer("replica", { uses: ["domain"], bans: UI_LIBRARIES }),
  layer("domain", { bans: [...UI_LIBRARIES, ...NODE_MODULES] }),
  layer("server", { uses: ["domain"], bans: UI_LIBRARIES }),
];
