// A failure that the app catches and reports fails the test, unless the test expects it.
const warn = console.warn;
let reported = [];
let expected = [];

/** Lets the app report failures whose messages match one of `patterns`. */
global.expectFailures = (...patterns) => expected.push(...patterns);

beforeEach(() => {
  reported = [];
  expected = [];
  console.warn = (message, ...details) => {
    if (String(message).endsWith('caught a failure:')) reported.push(details[0]);
    else warn(message, ...details);
  };
});

afterEach(() => {
  const isExpected = (error) => expected.some((pattern) => pattern.test(String(error)));
  const surprises = reported.filter((error) => !isExpected(error));
  expect(surprises.slice(0, 3).map((error) => error?.stack ?? error)).toEqual([]);
});
