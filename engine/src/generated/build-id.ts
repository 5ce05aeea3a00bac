export const ENGINE_BUILD_ID = 'e7084f8bdacb'
