export function createLogger(label) {
  return (line) => line.trim() && console.log(`[${label}] ${line}`);
}

/** Runs `start(children)`, which pushes the processes that it starts. Stops them all on Ctrl-C or a failure. */
export async function superviseProcesses(start) {
  const children = [];
  const interrupted = new Promise((resolve) =>
    ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)),
  );
  try {
    await start(children);
    await Promise.race([interrupted, ...children.map((child) => child.exited)]);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
  await Promise.all(children.map((child) => child.stop()));
  process.exit();
}
