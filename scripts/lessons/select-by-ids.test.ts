import { selectByIds } from './select-by-ids';

const items = [{ id: 'salsa' }, { id: 'disco' }];

test('selects every item when no id is given', () => {
    expect(selectByIds(items, [])).toEqual([{ id: 'salsa' }, { id: 'disco' }]);
});

test('selects the listed items', () => {
    expect(selectByIds(items, ['disco'])).toEqual([{ id: 'disco' }]);
});

test('rejects an unknown id', () => {
    expect(() => selectByIds(items, ['tango'])).toThrow('id "tango" is not one of salsa, disco');
});
