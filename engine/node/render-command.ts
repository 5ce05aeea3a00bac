import { runCommand } from './command-line'
import { renderFile } from './render-file'

await runCommand(renderFile)
