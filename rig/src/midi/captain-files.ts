import type { ActionGroup } from './actions'
import { KEYS_PER_ROW, type CaptainKey, type CaptainPage } from './captain-layout'
import { VOLUME_PEDAL_CC, WAH_PEDAL_CC } from './mapping-edits'

export interface CaptainOptions {
  firmware: 4 | 5
  /** The channel of the pedals, and of mappings that have none of their own. */
  channel: number
}

/** A list is written as one bracket for each of its items. */
type Fields = Record<string, string | number | (string | number)[]>

const FIRMWARE_5_KEY_NAMES = '12345ABCDE'
const MAX_KEY_LABEL_LENGTH = 8
/** Undefined in MIDI 1.0, so that the encoder moves nothing until it is mapped. */
const ENCODER_CC = 90
const ENCODER_SWITCH_CC = 89
const LED_OFF = '0x000000'
const DEFAULT_LED_COLOR = '0xffffff'
const LED_COLORS: Partial<Record<ActionGroup, string>> = {
  Scenes: '0xff4000',
  'Stomp tiles': '0x00ff40',
  'Tuner and tempo': '0x0060ff',
  Looper: '0xff0000',
}
const SHARED_SETTINGS: Fields = {
  long_press_timing: 1,
  'WIRELESS_2.4G': 'on',
  WIRELESS_ID: 8,
  WIRELESS_dB: 6,
}

/** The Super Mode files for `pages`, in ASCII, by their paths on the device's drive. */
export function formatCaptainFiles(pages: CaptainPage[], options: CaptainOptions) {
  return pages.map((page, pageIndex) => {
    const formatHeader = options.firmware === 4 ? formatFirmware4Header : formatFirmware5Header
    const sections = [
      ...formatHeader(pageIndex, options.channel),
      ...page.map((key, keyIndex) => formatKey(key, keyIndex, options)),
    ]
    return { path: `supersetup/page${pageIndex}.txt`, text: sections.join('\n') }
  })
}

export function getCaptainPageName(pageIndex: number): string {
  return `TK${pageIndex + 1}`
}

function formatFirmware4Header(pageIndex: number, channel: number): string[] {
  const display = { ledbright: 30, screenbright: 80, dark_fonts: 'off', wallpaper: 'wp1' }
  const pageSection = formatSection('PAGE', {
    page_name: getCaptainPageName(pageIndex),
    exp1_CH: channel,
    exp1_CC: WAH_PEDAL_CC,
    exp2_CH: channel,
    exp2_CC: VOLUME_PEDAL_CC,
    encoder_CC: ENCODER_CC,
    encoder_NAME: 'KNOB',
    midithrough: 'off',
    display_number_ABC: 123,
    group_number: 4,
    display_pc_offset: 1,
    display_bank_offset: 1,
  })
  if (pageIndex > 0) return [pageSection]
  return [formatSection('globalsetup', { ...display, ...SHARED_SETTINGS }), pageSection]
}

function formatFirmware5Header(pageIndex: number, channel: number): string[] {
  const programGroups = Array.from({ length: 10 }, (_, index) => [`PC_group_${index}`, ''])
  const getPedalFields = (name: string, controller: number) => ({
    [`${name}_CH`]: channel,
    [`${name}_CC`]: controller,
    [`${name}_min`]: 0,
    [`${name}_max`]: 127,
  })
  const section = formatSection('GlobalSetup', {
    page_name: getCaptainPageName(pageIndex),
    ledbright: 30,
    screenbright: 80,
    ...SHARED_SETTINGS,
    BATTERY_CHARGE: 'off',
    group_number: 4,
    display_number_ABC: 123,
    display_bank_offset: 1,
    pc_open_num: 0,
    PC_Bank_Select: 1,
    ...Object.fromEntries(programGroups),
    // The firmware's own spelling.
    CC_value_gropnumber: '',
    tapcountMIN: 20,
    tapcountMAX: 256,
    midithrough: 'off',
    externalmidicontrol: 'on',
    externalmidicontrolch: 16,
    encoderCH: channel,
    encoderCCnum: ENCODER_CC,
    encoderkeyCCtoggle: ENCODER_SWITCH_CC,
    ...getPedalFields('exp1', WAH_PEDAL_CC),
    ...getPedalFields('exp2', VOLUME_PEDAL_CC),
    LEDSelectLowLight: 'on',
    LowLightLevel: 10,
  })
  return [section]
}

function formatKey(key: CaptainKey | undefined, keyIndex: number, options: CaptainOptions): string {
  // Holding a rightmost switch turns the page, so its own command waits for a short release.
  const turnsPage = keyIndex % KEYS_PER_ROW === KEYS_PER_ROW - 1
  const trigger = turnsPage && key?.mapping.switchMode !== 'momentary' ? 'short_up' : 'short_dw'
  const fields = key
    ? getKeyFields(key, trigger, options)
    : { keytimes: 1, ledmode: 'normal', ledcolor1: fillRing(LED_OFF) }
  if (options.firmware === 4) return formatSection(`key${keyIndex}`, fields)
  const { keytimes, ledmode, ...stepFields } = fields
  return formatSection(`key${FIRMWARE_5_KEY_NAMES[keyIndex]}`, {
    keytimes,
    ledmode: ledmode === 'select' ? 'select1' : ledmode,
    ledcolor0: keytimes === 1 ? fields.ledcolor1 : fillRing(LED_OFF),
    ...stepFields,
    ...(key && { [`${trigger}1_name`]: abbreviateLabel(key.label) }),
    ...(turnsPage && { long1: ['preset', keyIndex < KEYS_PER_ROW ? 'value_inc' : 'value_dec'] }),
  })
}

function getKeyFields(
  { mapping, action }: CaptainKey,
  trigger: string,
  options: CaptainOptions
): Fields {
  const createMessage = (value: number) => [
    mapping.channel ?? options.channel,
    'CC',
    mapping.cc,
    value,
  ]
  const isHeld = mapping.switchMode === 'momentary'
  const isLatching = mapping.switchMode === 'latching'
  return {
    keytimes: isLatching ? 2 : 1,
    ledmode: action?.kind === 'scene' ? 'select' : 'normal',
    ledcolor1: fillRing((action && LED_COLORS[action.group]) ?? DEFAULT_LED_COLOR),
    [`${trigger}1`]: createMessage(127),
    ...(isHeld && { short_up1: createMessage(0), long_up1: createMessage(0) }),
    ...(isLatching && { ledcolor2: fillRing(LED_OFF), [`${trigger}2`]: createMessage(0) }),
  }
}

function fillRing(color: string): string[] {
  return [color, color, color]
}

/** Keeps a number at the end, which is what tells two scenes apart. */
function abbreviateLabel(label: string): string {
  const characters = label.toUpperCase().replace(/[^A-Z0-9]/g, '')
  const [digits] = characters.match(/\d*$/) ?? ['']
  const letters = characters.slice(0, characters.length - digits.length)
  return letters.slice(0, MAX_KEY_LABEL_LENGTH - digits.length) + digits
}

function formatSection(name: string, fields: Fields): string {
  const lines = Object.entries(fields).map(
    ([key, value]) => `${key} = [${[value].flat().join('][')}]`
  )
  return [`[${name}]`, ...lines, ''].join('\n')
}
