import { runNpm } from './serverProcess';

export default async function buildServer() {
  await runNpm(['build']);
}
