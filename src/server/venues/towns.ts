import { createRequire } from 'node:module'
import Sqlite from 'better-sqlite3'
import { LRUCache } from 'lru-cache'
import { boundsAround, type Bounds } from '@domain/geo'
import { plainName } from '@domain/search/normalise'
import type { FoundTown, Town } from '@domain/town'
import type { Coordinates } from '@domain/venue'
import { isIn, regionNames, type Region } from './regions'

const MOST_FOUND = 10
const MOST_AROUND = 120
/** More than share any one name, so that a country or a state can pick among them all. */
const MOST_NARROWED = 300
const MOST_REGION_WORDS = 4
const LANDMARK_WITHIN_KM = 40
const CACHE_KB = 1000

interface TownRow extends Town, Region {
  id: number
}

const TOWN_COLUMNS = `towns.id, towns.name, country, region, lat, lng,
  (select name from zones where zones.id = zoneId) as timezone`

/** Size decides, but a whole name beats whole words, which beat a start. Foreign names count less. */
const BY_NAME = `
  select ${TOWN_COLUMNS} from towns join (
    select townId, max(
      iif(key = :key, 30, iif(substr(key, length(:key) + 1, 1) = ' ', 10, 1)) *
      iif(isOwn, 1, iif(key = :key, 0.03, 0.002))
    ) as weight
    from names where key >= :key and key < :key || char(0x10ffff) and (isOwn or length(:key) > 1)
    group by townId order by max(key = :key) desc, townId limit 1000
  ) on id = townId
  order by population * weight desc limit :limit`

const inBounds = (index: string): string => `
  select ${TOWN_COLUMNS} from towns where id in (
    select id from towns ${index} where lat between :south and :north
    and iif(:west <= :east, lng between :west and :east, lng >= :west or lng <= :east)
    order by id limit :limit
  ) order by id`

/** In a box this many degrees tall, going down the towns by size fills a page sooner. */
const TALL_BOX = 12

const toTown = ({ name, country, lat, lng, timezone }: TownRow): Town => ({
  name,
  country,
  lat,
  lng,
  timezone,
})

/** The bundled towns. They stay on disk, and each look-up reads a few pages through an index. */
export class Towns {
  private readonly db = new Sqlite(createRequire(import.meta.url).resolve('#towns'), {
    readonly: true,
  }).exec(`pragma cache_size = -${CACHE_KB}`)
  private readonly byName = this.db.prepare<{ key: string; limit: number }, TownRow>(BY_NAME)
  private readonly inSmallBox = this.db.prepare<Bounds & { limit: number }, TownRow>(
    inBounds('indexed by towns_by_place'),
  )
  private readonly inLargeBox = this.db.prepare<Bounds & { limit: number }, TownRow>(
    inBounds('not indexed'),
  )
  /** Everyone's first letters are the same few, and they match the most towns. */
  private readonly recent = new LRUCache<string, FoundTown[]>({
    max: 500,
    memoMethod: name => this.find(name.split(' ')).map(town => this.describe(town)),
  })

  /** Best first. A country or a state may follow the name: "Paris, TX", "Perth Australia". */
  search(typed: string): FoundTown[] {
    const name = plainName(typed)
    return name === '' ? [] : this.recent.memo(name)
  }

  /** The largest towns in the box around a circle. */
  around(centre: Coordinates, radiusKm: number): Town[] {
    return this.largest(centre, radiusKm, MOST_AROUND).map(toTown)
  }

  timezones(): string[] {
    return this.db.prepare<[], string>('select name from zones order by name').pluck().all()
  }

  private largest(centre: Coordinates, radiusKm: number, limit: number): TownRow[] {
    const bounds = boundsAround(centre, radiusKm)
    const query = bounds.north - bounds.south < TALL_BOX ? this.inSmallBox : this.inLargeBox
    return query.all({ ...bounds, limit })
  }

  private find(words: string[]): TownRow[] {
    const whole = this.byName.all({ key: words.join(' '), limit: MOST_FOUND })
    if (whole.length > 0) return whole

    // "Leeds, Yorkshire" names a region that we do not know, but still a town that we do.
    let anywhere: TownRow[] = []
    for (let count = 1; count < words.length && count <= MOST_REGION_WORDS; count++) {
      const [key, region] = [words.slice(0, -count).join(' '), words.slice(-count)]
      const towns = this.byName.all({ key, limit: MOST_NARROWED })
      const there = towns.filter(town => isIn(town, region))
      if (there.length > 0) return there.slice(0, MOST_FOUND)
      if (anywhere.length === 0) anywhere = towns.filter(town => plainName(town.name) === key)
    }
    return anywhere.slice(0, MOST_FOUND)
  }

  private describe(town: TownRow): FoundTown {
    const [landmark] = this.largest(town, LANDMARK_WITHIN_KM, 1)
    const isLandmark = landmark.id !== town.id && landmark.country === town.country
    const land = regionNames(town).join(', ')
    return { ...toTown(town), whereabouts: isLandmark ? `${land}, near ${landmark.name}` : land }
  }
}
