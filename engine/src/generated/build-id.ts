export const ENGINE_BUILD_ID = 'abc123'
