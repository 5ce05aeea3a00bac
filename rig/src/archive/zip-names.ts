import { strFromU8 } from 'fflate'

const REPLACEMENT_CHARACTER = '\ufffd'
/** Bytes 0x80 to 0xFF. `TextDecoder` has no IBM code page 437 on any platform. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0'

/**
 * The format's own encoding is CP437, which Windows Explorer writes. An entry's UTF-8 flag cannot
 * decide, because macOS and Info-ZIP write UTF-8 without setting it.
 */
export function decodeEntryName(bytes: Uint8Array): string {
  const name = strFromU8(bytes)
  return name.includes(REPLACEMENT_CHARACTER) ? Array.from(bytes, decodeCp437Byte).join('') : name
}

function decodeCp437Byte(byte: number): string {
  return byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF[byte - 0x80]
}
