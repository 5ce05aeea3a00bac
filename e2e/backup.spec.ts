import { createDefaultBank, createPreset } from '@tonekiln/rig/model/defaults'
import { unzipSync } from 'fflate'
import { createArchive } from '../rig/test/support/backup-fixtures'
import { generateAmp, generateCabinet } from '../server/dev/example-tones'
import { createApp } from './support/app'
import { getButton, test } from './support/cloud'
import { expect } from './support/fixtures'
import {
  chooseFiles,
  chooseRowAction,
  confirmDialog,
  downloadFile,
  getRowMenu,
  importLibraryFiles,
} from './support/library'

const archive = await createArchive(
  { bank: [createDefaultBank()], preset: [createPreset({ name: 'Stage', updatedAt: 1 })] },
  [generateCabinet([100])]
)

const getBackupRows = (page) =>
  page.getByRole('list', { name: 'Cloud backups' }).getByRole('listitem')

async function expectOnlyRow(page, name) {
  await expect(page.getByRole('button', { name: 'Options for' })).toHaveAccessibleName(
    `Options for ${name}`
  )
}

/** The records and media of the file that the Backup screen exports. */
async function exportContents(page) {
  const archiveBytes = await downloadFile(page, () => getButton(page, 'Export a file').click())
  return unzipSync(archiveBytes, {
    filter: ({ name }) => name !== 'manifest.json',
  })
}

test('acceptance 9: a fourth backup asks, and replaces the oldest', async ({
  app,
  page,
  account,
}) => {
  for (let index = 0; index < 3; index++) await account.uploadBackup(archive)
  const [newest, middle] = await account.listBackupIds()
  await app.open({ path: '/backup' })
  await account.signIn(page)
  await expect(page.getByText('Restored your newest backup')).toBeVisible()

  await getButton(page, 'Back up now').click()
  await confirmDialog(page, 'Replace oldest')

  await expect(page.getByText('Backed up')).toBeVisible()
  await expect(getBackupRows(page)).toHaveCount(3)
  expect(await account.listBackupIds()).toEqual([expect.any(String), newest, middle])
})

test('acceptance 10: restoring only Presets leaves the library alone', async ({
  app,
  page,
  account,
}) => {
  await account.uploadBackup(archive)
  await app.open({ path: '/library' })
  await importLibraryFiles(page, { 'Mine.wav': generateCabinet([200]) })
  await expect(getRowMenu(page, 'Mine')).toBeVisible()
  await page.goto('/backup')
  await account.signIn(page)
  await getButton(page, "Keep this device's data").click()

  await getButton(getBackupRows(page), 'Restore').click()
  await page.getByRole('checkbox', { name: 'Library files' }).uncheck()
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Presets/)
  await confirmDialog(page, 'Restore')
  await expect(page.getByText('Backup restored')).toBeVisible()

  await page.goto('/library')
  await expectOnlyRow(page, 'Mine')
  await page.goto('/presets')
  await expectOnlyRow(page, 'Stage')
})

test('a fresh profile gets back identical presets and files', async ({
  app,
  page,
  account,
  browser,
}) => {
  await app.open({ path: '/library' })
  await importLibraryFiles(page, { 'Plexi.nam': generateAmp(8) })
  await chooseRowAction(page, 'Plexi', 'Play in the chain')
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Saved')).toBeVisible()
  await page.goto('/backup')
  await account.signIn(page)
  await getButton(page, 'Back up now').click()
  await expect(page.getByText('Backed up')).toBeVisible()

  const freshPage = await browser.newPage()
  await (await createApp(freshPage)).open({ path: '/backup' })
  await account.signIn(freshPage)
  await expect(freshPage.getByText('Restored your newest backup')).toBeVisible()

  const restoredContents = await exportContents(freshPage)
  expect(restoredContents).toEqual(await exportContents(page))
  expect(Object.values(restoredContents).map((bytes) => Buffer.from(bytes))).toContainEqual(
    generateAmp(8)
  )
  await freshPage.close()
})

test('killing the app before a restore commits loses nothing', async ({ app, page, context }) => {
  await app.open({ path: '/backup' })
  await chooseFiles(getButton(page, 'Restore from a file'), { 'backup.zip': archive })
  await page.evaluate(blockRecordCommit)
  await confirmDialog(page, 'Restore')
  await page.waitForFunction(() => 'isCommitWithheld' in window)
  await page.close()

  const reopenedPage = await context.newPage()
  await (await createApp(reopenedPage)).open({ path: '/presets' })
  await expectOnlyRow(reopenedPage, 'Default')
})

/** Runs in the page. Keeps the COMMIT that follows a write of records from the SQLite worker. */
function blockRecordCommit() {
  const { postMessage } = Worker.prototype
  let hasWrittenRecords = false
  Worker.prototype.postMessage = function (message, ...otherArguments) {
    const sql = message?.data?.source ?? ''
    hasWrittenRecords ||= sql.includes('INSERT INTO records')
    if (hasWrittenRecords && sql === 'COMMIT') Object.assign(window, { isCommitWithheld: true })
    else postMessage.call(this, message, ...otherArguments)
  }
}
