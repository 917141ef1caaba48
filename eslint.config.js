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

const WRAPPED_ELEMENTS = [
  { element: "Pressable", message: "use Touchable, which requires a role and has a pressed state" },
  { element: "Text", message: "use AppText, which has the theme's font and colors" },
  { element: "TextInput", message: "use AppTextInput, which requires a label" },
  { element: "Modal", message: "use ModalSheet, which hides the screen behind it from screen readers" },
];

const CONTROL = "JSXElement[openingElement.name.name=/^(Touchable|Chip|.*Button)$/]";
const WRAPPING_STYLE_SHEET = "CallExpression[callee.object.name='StyleSheet']:has([key.name='flexWrap'])";
const TEXT_ATTRIBUTE = "JSXAttribute[name.name=/^(aria-label|label|title|caption|message|placeholder)$/]";

/** Accessibility, layout and translation faults, most of which neither a browser nor Jest reveals. */
const INTERFACE_RESTRICTIONS = [
  {
    selector: `${CONTROL} ${CONTROL}, JSXElement:has(> JSXOpeningElement:has(> [name.name='accessible']:not([value]))) ${CONTROL}`,
    message: "VoiceOver cannot reach a control inside an accessible element. Make them siblings.",
  },
  {
    selector: "JSXAttribute[name.name='role'][value.value='slider']",
    message: 'iOS ignores this role. Use accessibilityRole="adjustable".',
  },
  {
    selector: "JSXAttribute[name.name='role'][value.value='tablist']",
    message: "iOS ignores this role. Use TabList.",
  },
  {
    selector: "JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]",
    message: "iOS has no live regions, and Android's talk over narration. Use useChangeAnnouncement.",
  },
  {
    selector:
      "JSXOpeningElement[name.name=/^(ActivityIndicator|DateTimePicker|ScrollView)$/] > [name.name='aria-label']",
    message: "This component ignores aria-label on a phone. Use accessibilityLabel, or label a View around it.",
  },
  {
    selector: `${WRAPPING_STYLE_SHEET} ObjectExpression:has(> [key.name='flexGrow']) > [key.name='flexShrink']`,
    message: 'Yoga never wraps a row whose one flexible child grows and shrinks. Use maxWidth: "100%" instead.',
  },
  {
    selector: `JSXText[value=/[A-Za-z]/], ${TEXT_ATTRIBUTE} > Literal[value=/[A-Za-z]/]`,
    message: "Add the text to src/i18n, and read it with t().",
  },
];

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
      "no-restricted-syntax": ["error", ...INTERFACE_RESTRICTIONS],
      "react/forbid-elements": ["error", { forbid: WRAPPED_ELEMENTS }],
    },
  },
  {
    files: ["src/components/**/{app-text,app-text-input,touchable}.tsx"],
    rules: { "react/forbid-elements": "off" },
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
