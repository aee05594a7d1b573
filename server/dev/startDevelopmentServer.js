import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  SETUP_HINT,
} from './databases.js';
import {findFreePort} from './ports.js';
import {runServerCommand, startServerProcess} from './serverProcess.js';

// Joined previews remember the address, so the port stays the same when it is free.
const PREFERRED_PORT = 5220;
const WARNING_LEVEL = 40;

function printWarning(logEntry) {
  if (logEntry.level >= WARNING_LEVEL) {
    console.log(JSON.stringify(logEntry));
  }
}

/** Creates and migrates the development database, then starts the server on it. */
export async function startDevelopmentServer({corsOrigin}) {
  const DATABASE_URL = getDatabaseUrl();
  try {
    await createDatabaseIfMissing(DATABASE_URL);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL: ${error.message || error.code}\n${SETUP_HINT}`,
      {cause: error},
    );
  }
  await runServerCommand(['migrate'], {DATABASE_URL});

  const {SMTP_URL, MAIL_FROM} = process.env;
  const port = await findFreePort(PREFERRED_PORT).catch(() => 0);
  return startServerProcess(
    {DATABASE_URL, SMTP_URL, MAIL_FROM, CORS_ORIGIN: corsOrigin, PORT: port},
    printWarning,
  );
}
