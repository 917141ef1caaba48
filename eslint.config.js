const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const boundaries = require("eslint-plugin-boundaries");
const jest = require("eslint-plugin-jest");
const testingLibrary = require("eslint-plugin-testing-library");
const typescript = require("typescript-eslint");

/** A layer may import the layers of its own row and of every later row. */
const LAYER_ROWS = [
  ["app"],
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["services"],
  ["atoms", "api", "db", "adapters"],
  ["domain"],
  ["utils", "constants", "i18n", "assets"],
];

const layerPolicies = LAYER_ROWS.map((layers, rowIndex) => ({
  from: { element: { types: { anyOf: layers } } },
  allow: { to: { element: { types: { anyOf: LAYER_ROWS.slice(rowIndex).flat() } } } },
}));

const JEST_FILES = ["**/__tests__/**", "src/test/**"];
const TEST_FILES = [...JEST_FILES, "e2e/**"];

module.exports = defineConfig(
  { ignores: ["server/", "**/dist/", "**/.expo/", "test-results/"] },
  expo,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: ["error", "always"],
      "id-length": ["error", { exceptions: ["t", "x", "y", "_"], properties: "never" }],
      // TypeScript checks imported names, and these rules parse every imported package to do the same.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      "import/resolver": { typescript: { project: "./tsconfig.json" } },
      "boundaries/elements": [...LAYER_ROWS.flat(), "test"].map((type) => ({
        type,
        pattern: `src/${type}`,
        partialMatch: false,
      })),
    },
    rules: {
      "boundaries/dependencies": ["error", { default: "disallow", policies: layerPolicies }],
      "no-console": "error",
      "no-restricted-globals": ["error", { name: "fetch", message: "Send requests through the API client." }],
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["**/dev/**"], message: "Production code must not import from dev/." }] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXOpeningElement[name.name='Pressable']:not(:has(JSXAttribute[name.name='role']))",
          message: "A Pressable needs a role. Use Touchable, which also has a pressed state.",
        },
      ],
    },
  },
  {
    files: JEST_FILES,
    extends: [jest.configs["flat/recommended"], jest.configs["flat/style"]],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "fc.assert returns a promise. Await it or return it.",
        },
      ],
    },
  },
  {
    files: ["**/__tests__/**/*.tsx"],
    extends: [testingLibrary.configs["flat/react"]],
    settings: { "testing-library/custom-renders": "off", "testing-library/custom-queries": "off" },
    // React Native Testing Library's fireEvent is asynchronous.
    rules: { "testing-library/no-await-sync-events": "off" },
  },
);
