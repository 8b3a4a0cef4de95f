import { matchFields } from '@/domain/records/query';
import { OPERATOR } from './fixture';
import { MAX_DELAY_MS } from './network';
import { findCapturedName, isErasable } from './visitors';

export async function sendAsOperator(world, request) {
  const { response } = await world.server.handleRequest(world.server.initialTokens.get(OPERATOR.id), request);
  if (response.status !== 200) throw new Error(`${request.path} answered the operator with status ${response.status}`);
  world.writeTrace({ name: 'operator' }, JSON.stringify(request));
}

function listPeople({ server }) {
  const filter = { where: matchFields({ erasedAt: null }), orderBy: { field: 'id', direction: 'asc' } };
  return server.dependencies.store.find('people', filter);
}

/** A request that is long in transit makes its capture look newer, and so like a visit after the erasure. */
function hasRecentCapture(world, { lastName }) {
  const isRecent = (save) => world.server.getTime() - save.savedAt <= MAX_DELAY_MS;
  return [...world.savesById.values()].some((save) => findCapturedName(save) === lastName && isRecent(save));
}

/** Each runs between two tasks of the event loop, and does nothing while the server has no suitable people. */
export const OPERATOR_ACTIONS = {
  mergePeople: {
    weight: 2,
    async run(world) {
      const people = (await listPeople(world)).filter((person) => !isErasable(person));
      if (people.length < 2) return;
      const kept = world.random.pickItem(people);
      const duplicateId = world.random.pickItem(people.filter((person) => person !== kept)).id;
      await sendAsOperator(world, { method: 'POST', path: `/people/${kept.id}/merge`, body: { duplicateId } });
      world.model.merges.push({ personId: kept.id, commitCount: world.model.committedSaveIds.length });
      world.countEvent('merge.made');
    },
  },
  erasePerson: {
    weight: 2,
    async run(world) {
      const people = (await listPeople(world)).filter(
        (person) =>
          isErasable(person) && !world.erasedIdsByName.has(person.lastName) && !hasRecentCapture(world, person),
      );
      if (people.length === 0) return;
      const { id, lastName } = world.random.pickItem(people);
      await sendAsOperator(world, { method: 'POST', path: `/people/${id}/erase`, body: {} });
      world.erasedIdsByName.set(lastName, id);
      world.countEvent('erasure.made');
    },
  },
};
