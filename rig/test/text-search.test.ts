import { expect, test } from 'vitest'
import { createTextSearch } from '../src/text-search'

const searchNames = createTextSearch(({ name }) => name)

test.each([
  ['4x12', 'Vintage 4×12'],
  ['Steve’s', "Steve's Plexi"],
  ["Steve's", 'Steve’s Plexi'],
  ['12”', '12" speaker'],
])('the query %s finds %s', (query, name) => {
  expect(searchNames([{ name }], query)).toHaveLength(1)
})
