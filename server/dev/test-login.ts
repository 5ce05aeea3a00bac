export const TEST_LOGIN = { email: 'player@tonekiln.test', code: '424242' }
