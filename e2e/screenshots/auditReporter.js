import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/environment/settings';

export const AUDIT_ATTACHMENT_NAME = '_audit';

const DECLARATION_PATTERN = /function ([A-Z]\w*(?:Screen|Sheet))\(/g;
const SELECTION_ARGUMENT_PATTERN = /^(-g|--grep|--shard|--last-failed|--only-changed|--list)|:\d+$/;
const MAX_LISTED_PICTURE_COUNT = 3;

function listFiles(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(suffix))
    .map((name) => path.join(directory, name));
}

/** The components in src/ whose names end in `Screen` or `Sheet`. */
function listScreensAndSheets() {
  return listFiles(path.join(ROOT_DIRECTORY, 'src'), '.jsx').flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(DECLARATION_PATTERN)].map(([, name]) => name),
  );
}

/** Fails the run for accessibility violations, and a run of all scenes for a screen or sheet with no picture. */
export default class AuditReporter {
  capturedComponents = new Set();
  picturesByViolation = new Map();

  onBegin(_config, suite) {
    const selectedFiles = new Set(suite.allTests().map((test) => test.location.file));
    this.hasAllScenes =
      listFiles(__dirname, '.scenes.js').every((file) => selectedFiles.has(file)) &&
      !process.argv.some((argument) => SELECTION_ARGUMENT_PATTERN.test(argument));
  }

  onTestEnd(_test, result) {
    for (const attachment of result.attachments.filter(({ name }) => name === AUDIT_ATTACHMENT_NAME)) {
      const { picture, components, violations } = JSON.parse(attachment.body);
      components.forEach((name) => this.capturedComponents.add(name));
      for (const violation of new Set(violations)) {
        this.picturesByViolation.set(violation, [
          ...(this.picturesByViolation.get(violation) ?? []),
          picture,
        ]);
      }
    }
  }

  onEnd() {
    const missingNames = listScreensAndSheets().filter((name) => !this.capturedComponents.has(name));
    if (missingNames.length > 0) {
      const heading = this.hasAllScenes ? 'Screens and sheets with no picture' : 'Not in the selected scenes';
      console.log(`\n${heading}: ${missingNames.sort().join(', ')}`);
    }

    console.log(`\nAccessibility violations: ${this.picturesByViolation.size}`);
    for (const [violation, pictures] of [...this.picturesByViolation].sort()) {
      console.log(`  ${violation} in ${pictures.slice(0, MAX_LISTED_PICTURE_COUNT).join(', ')}`);
    }

    const hasFailed = this.picturesByViolation.size > 0 || (this.hasAllScenes && missingNames.length > 0);
    return hasFailed ? { status: 'failed' } : undefined;
  }

  printsToStdio() {
    return false;
  }
}
