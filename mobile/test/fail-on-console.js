// Fails the test during which a warning or an error is logged. A test that expects one replaces the
// method with `jest.spyOn(console, method).mockImplementation()`.
import { format } from 'node:util';

const unexpectedErrors = [];

// Throwing at the call would not do, because React and the libraries catch what their logging throws.
for (const method of ['warn', 'error']) {
  console[method] = (...values) => {
    unexpectedErrors.push(new Error(`Unexpected console.${method}: ${format(...values)}`));
  };
}

afterEach(() => {
  const [firstError] = unexpectedErrors.splice(0);
  if (firstError) throw firstError;
});
