import fastCheck from 'fast-check'

fastCheck.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270108) })
