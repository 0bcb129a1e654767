import committedDocument from '../../docs/openapi.json';
import { createOpenApiDocument } from '../../scripts/generate-openapi';

test('docs/openapi.json equals the output of npm run build:openapi', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});
