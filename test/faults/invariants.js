import { isDeepStrictEqual } from 'node:util';

import { EFFECT_QUERIES } from './actions';
import { signInClient } from '../../dev/environment/apiClient';
import { applySyncPage, getDocument, listDocuments } from '../../src/domain/replica';
import { selectWaitingChanges } from '../../src/store/selectors';

/** Each query returns the rows that break its rule. `$1` is the organisation. */
const DATABASE_RULES = {
  'a sent order has exactly one supplier e-mail': `
    SELECT orders.id FROM orders LEFT JOIN outbox_emails ON doc_id = orders.id AND kind = 'order'
    WHERE orders.org_id = $1 GROUP BY orders.id HAVING count(outbox_emails.id) <> (orders.sent_at IS NOT NULL AND supplier_name = 'Dairy')::int`,
  'an order has at most one decision': `
    SELECT order_id FROM order_events JOIN orders ON orders.id = order_id
    WHERE org_id = $1 AND kind IN ('approved', 'rejected', 'cancelled') GROUP BY order_id HAVING count(*) > 1`,
  'the monthly spend equals that of the orders': `
    SELECT FROM (SELECT sum(amount) FROM monthly_spend WHERE org_id = $1) AS months, (SELECT sum(spend) FROM orders WHERE org_id = $1) AS orders
    WHERE months.sum <> orders.sum`,
  'a stock level equals the sum of its movements': `
    SELECT article_id, location_id FROM stock_levels AS levels FULL JOIN stock_movements AS movements USING (org_id, article_id, location_id)
    WHERE org_id = $1 GROUP BY 1, 2 HAVING max(levels.quantity) IS DISTINCT FROM sum(movements.quantity)`,
  'a receipt, write-off or booked transfer moves its goods once': `
    SELECT id FROM (
      SELECT receipts.id, qty * pieces_per_pack * (1 + (status = 'reversed')::int) AS quantity
        FROM goods_receipts AS receipts JOIN goods_receipt_lines ON receipt_id = receipts.id WHERE org_id = $1
      UNION ALL SELECT write_offs.id, qty FROM write_offs JOIN write_off_lines ON write_off_id = write_offs.id WHERE org_id = $1
      UNION ALL SELECT transfers.id, 2 * booked_qty FROM transfers JOIN transfer_lines ON transfer_id = transfers.id WHERE org_id = $1
      UNION ALL SELECT source_id, -abs(quantity) FROM stock_movements WHERE org_id = $1 AND source_entity <> 'inventoryCount'
    ) AS quantities GROUP BY id HAVING sum(quantity) <> 0`,
  'a signed count adjusts a line once': `
    SELECT source_id FROM stock_movements WHERE org_id = $1 AND kind = 'count' GROUP BY source_id, article_id HAVING count(*) > 1`,
};

async function checkConfirmedChanges(server, phone, count) {
  const waitingChanges = phone.select(selectWaitingChanges);
  const visibleIds = new Set(
    phone
      .listChanges()
      .filter((change) => change.state === 'refused' || waitingChanges.has(change))
      .map((change) => change.docId),
  );
  const violations = [];
  for (const { entity, docId, isWithdrawn } of phone.confirmedChanges.values()) {
    const outcomes = {
      applied: (await server.query(EFFECT_QUERIES[entity], docId)).length > 0,
      'visibly refused or waiting': visibleIds.has(docId),
      withdrawn: isWithdrawn,
    };
    const actualOutcomes = Object.keys(outcomes).filter((name) => outcomes[name]);
    if (actualOutcomes.length === 1) count(`outcome: ${actualOutcomes[0]}`);
    else violations.push(`${entity} ${docId} is ${actualOutcomes.join(' and ') || 'lost'}`);
  }
  return violations;
}

async function downloadServerView(server, member) {
  const client = await signInClient(server, member.email);
  let collections = {};
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = await client.get(`/sync?since=${page.cursor}`);
    collections = applySyncPage(collections, page);
  }
  return collections;
}

/** Compares what the phone has stored, by restarting it, with a first sync of the same member. */
async function checkReplica(server, phone) {
  await phone.sync();
  await phone.restart();
  await phone.sync();
  const actual = phone.select((state) => state.workspace.collections);
  const expected = await downloadServerView(server, phone.member);
  // A closed count's tallies get no tombstone: no screen reads them, and the next count overwrites them.
  const isObsolete = (name, id) => name === 'countTallies' && !getDocument(expected, name, id);
  return Object.keys({ ...actual, ...expected }).flatMap((name) => {
    const ids = new Set(
      [...listDocuments(actual, name), ...listDocuments(expected, name)].map((document) => document.id),
    );
    return [...ids]
      .filter(
        (id) =>
          !isObsolete(name, id) &&
          !isDeepStrictEqual(getDocument(actual, name, id), getDocument(expected, name, id)),
      )
      .map((id) => `${phone.member.displayName}'s replica differs from the server in ${name} ${id}`);
  });
}

export async function findViolations({ server, hotel, phones, count }) {
  const violations = [];
  for (const phone of phones) {
    violations.push(
      ...(await checkReplica(server, phone)),
      ...(await checkConfirmedChanges(server, phone, count)),
    );
  }
  for (const [rule, query] of Object.entries(DATABASE_RULES)) {
    const rows = await server.query(query, hotel.id);
    violations.push(...rows.map((row) => `It does not hold that ${rule}: ${JSON.stringify(row)}`));
  }
  return violations;
}
