// The API as its OpenAPI document lists it, so that a new route is tested without being named.
import document from '../../packages/contract/src/generated/openapi.json';

interface Operation {
  security?: unknown[];
  parameters?: unknown[];
  requestBody?: unknown;
}

export const { schemas } = document.components;

export const operations = Object.entries<Record<string, Operation>>(document.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(([name, operation]) => {
      const method = name.toUpperCase();
      return { ...operation, method, path, route: `${method} ${path}` };
    }),
);
