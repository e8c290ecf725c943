// Fills a running development server through its API: `tsx dev/seed/index.js API_URL`.
import { seedCommunity } from './seedCommunity'
import { seedContacts } from './seedContacts'
import { seedMessages } from './seedMessages'
import { seedPhotos } from './seedPhotos'
import { seedSessions } from './seedSessions'

/** Each step takes the API's address, and does nothing if its data is already there. */
const SEED_STEPS = [seedSessions, seedCommunity, seedMessages, seedPhotos, seedContacts]

async function seedServer(apiUrl) {
  for (const runStep of SEED_STEPS) await runStep(apiUrl)
}

seedServer(process.argv[2])
