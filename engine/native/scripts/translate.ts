import { translateModule } from './translate-module'

await translateModule()
