import {isHeightModel} from './vestModels';

test.each([
  ['Everyday', false],
  ['Everyday Light', false],
  ['Height Pro', true],
  ['Prototype 9', false],
])('isHeightModel(%j) is %s', (modelName, expectedResult) => {
  expect(isHeightModel(modelName)).toBe(expectedResult);
});
