import openApiDocument from "../../openapi.json" with { type: "json" };

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    parameters: operation.parameters ?? [],
    bodySchema: operation.requestBody?.content["application/json"].schema,
  })),
);
