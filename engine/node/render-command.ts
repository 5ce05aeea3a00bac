import { runCommand } from './command-line'
import { renderFile } from './render-file'
import { RENDER_USAGE } from './render-options'

await runCommand(renderFile, RENDER_USAGE)
