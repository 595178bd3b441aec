import { venueLink } from '@domain/links'
import { addSampleNight, SAMPLE_HOST, SAMPLE_PATRON } from './sample-night'
import { startStandIn } from './server'

const standIn = await startStandIn({ port: Number(process.env.PORT ?? 8080) })
const venue = await addSampleNight(standIn)

console.log(`The demo is running at ${standIn.url}/app/ and keeps nothing when it stops.

  Host    ${SAMPLE_HOST.email}    ${SAMPLE_HOST.password}
  Patron  ${SAMPLE_PATRON.email}  ${SAMPLE_PATRON.password}
  Guest   ${venueLink(standIn.url, venue.id)}

Use a private window for the second person. The sample venues are in London.`)
