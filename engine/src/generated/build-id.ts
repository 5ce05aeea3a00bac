export const ENGINE_BUILD_ID = '2ce0ee0205be'
