import { MAX_BACKUP_BYTES, MEGABYTE } from '@tonekiln/rig/limits'
import type { Request, Response } from 'express'
import multer, { MulterError } from 'multer'
import { closeSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs'
import { open, rm } from 'node:fs/promises'
import { dirname } from 'node:path'
import { promisify } from 'node:util'
import { ApiError } from '../http/errors'

export interface Upload {
  path: string
  sizeBytes: number
}

/** Streams multipart uploads to a staging directory, which it empties on construction. */
export class UploadReceiver {
  private readonly parser: multer.Multer

  constructor(
    stagingDirectory: string,
    private readonly maxBytes = MAX_BACKUP_BYTES
  ) {
    rmSync(stagingDirectory, { recursive: true, force: true })
    this.parser = multer({
      dest: stagingDirectory,
      limits: { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 },
    })
  }

  /** The staged file is deleted when `handleUpload` ends, unless it called `commitUpload`. */
  async receiveFile<Result>(
    { request, response, field }: { request: Request; response: Response; field: string },
    handleUpload: (upload: Upload) => Promise<Result>
  ): Promise<Result> {
    await promisify(this.parser.single(field))(request, response).catch((error: Error) => {
      throw this.translateError(error)
    })
    if (!request.file) throw new ApiError('invalid_request', `The upload has no "${field}" file.`)
    const { path, size } = request.file
    try {
      await flushFile(path)
      return await handleUpload({ path, sizeBytes: size })
    } finally {
      await rm(path, { force: true })
    }
  }

  private translateError(error: Error): Error {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      return new ApiError(
        'too_large',
        `This file is too large. Limit: ${this.maxBytes / MEGABYTE} MB`
      )
    }
    const isDiskError = 'syscall' in error
    return isDiskError ? error : new ApiError('invalid_request', `Upload failed: ${error.message}`)
  }
}

/** Synchronous, so that it can be the last step of the transaction that inserts the file's row. */
export function commitUpload(upload: Upload, destinationPath: string): void {
  const directory = dirname(destinationPath)
  mkdirSync(directory, { recursive: true })
  renameSync(upload.path, destinationPath)
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return
  const descriptor = openSync(directory, 'r')
  try {
    fsyncSync(descriptor)
  } finally {
    closeSync(descriptor)
  }
}

async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+')
  await file.sync().finally(() => file.close())
}
