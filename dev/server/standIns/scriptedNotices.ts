import { randomUUID } from 'node:crypto';
import type { Context } from '@asara/backend/context';
import { serviceName } from '@asara/contract/rules/serviceText';
import type { Notice } from '@asara/contract/schemas/notices';

const PHONES = `devices join sessions on sessions.id = devices.session_id
  join addresses using (user_id)
  join people on people.email = addresses.email and signs_in and removed_at is null
  join communities on communities.id = people.community_id`;
const COLUMNS = `distinct on (token) token, user_id, people.community_id, communities.name as community`;

type Script = (context: Context) => Promise<{ token: string; notice: Notice }[]>;

/** For each phone, a made-up notice about something real that its user can open. */
export const SCRIPTS = {
  async callOut({ pool, clock }) {
    const { rows } = await pool.query(
      `select ${COLUMNS}, services.id, services.type, services.name, location,
        to_char(starts_at at time zone timezone, 'HH24:MI') as time
      from ${PHONES} join services on services.community_id = communities.id
      where status = 'scheduled' and starts_at > $1 order by token, starts_at`,
      [clock.now()],
    );
    return rows.map((row) =>
      addressed(row, {
        title: `You are needed for ${serviceName(row, 'en')} at ${row.time}`,
        body: `${row.community}, ${row.location}. Can you come?`,
        path: `/service/${row.id}`,
        answerServiceId: row.id,
      }),
    );
  },

  async pledge({ pool }) {
    const { rows } = await pool.query(
      `select ${COLUMNS}, pledges.id from ${PHONES} left join pledges on pledges.person_id = people.id
      order by token, pledges.created_at desc nulls last`,
    );
    return rows.map((row) =>
      addressed(row, {
        title: 'A pledge was recorded in your name',
        body: `${row.community} thanks you.`,
        path: row.id ? `/pledge/${row.id}` : '/giving',
      }),
    );
  },
} satisfies Record<string, Script>;

const addressed = (
  { token, user_id, community_id }: Record<'token' | 'user_id' | 'community_id', string>,
  words: Omit<Notice, 'id' | 'userId' | 'communityId'>,
) => ({
  token,
  notice: { id: randomUUID(), userId: user_id, communityId: community_id, ...words },
});
