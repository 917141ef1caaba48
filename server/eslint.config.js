import vitest from "@vitest/eslint-plugin";
import { defineConfig } from "eslint/config";
import typescript from "typescript-eslint";

export default defineConfig(
  { ignores: ["data/"] },
  typescript.configs.strict,
  {
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "id-length": ["error", { exceptions: ["x", "y", "_"], properties: "never" }],
    },
  },
  {
    files: ["{src,migrations,scripts,dev,bench}/**/*.ts"],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: ["src/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["**/dev/**", "**/test/**"], message: "src/ must not import from dev/ or test/." }] },
      ],
    },
  },
  {
    files: ["test/**/*.ts"],
    extends: [vitest.configs.recommended],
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
);
