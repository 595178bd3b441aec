import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { onTestFinished } from 'vitest'

/** Names a PostgreSQL whose user may create databases. `npm run test:postgres` sets it. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL

export async function queryPostgres(url, text, values = []) {
  const client = new pg.Client(url)
  await client.connect()
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

/** The URL of an empty database, dropped when the test ends. */
export async function createDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await queryPostgres(POSTGRES_URL, `create database ${name}`)
  onTestFinished(() => queryPostgres(POSTGRES_URL, `drop database ${name} with (force)`))
  return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href
}
