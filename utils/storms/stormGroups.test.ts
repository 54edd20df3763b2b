import {createFortyStorms, createStormAt} from 'test/factories/storms';
import {formatStormNumbers, groupStormsForList} from 'utils/storms/stormGroups';

function listGroupNumbers(distancesKm) {
  return groupStormsForList(distancesKm.map(alongKm => createStormAt(alongKm, 30))).map(
    formatStormNumbers,
  );
}

test('four storms are not grouped', () => {
  expect(listGroupNumbers([0, 0, 10, 20])).toEqual(['1', '2', '3', '4']);
});

test('a group covers at most 500 km, even in an unbroken chain', () => {
  expect(listGroupNumbers([0, 250, 500, 501, 2000])).toEqual(['1–3', '4', '5']);
});

test('each group knows the index of its closest storm', () => {
  const groups = groupStormsForList(createFortyStorms());
  expect(groups.map(group => group.closest.index)).toEqual([7, 15, 23, 31, 39]);
});
