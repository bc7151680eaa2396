import { startStack } from '../../../../dev/stack';

const stack = await startStack();
process.once('disconnect', async () => {
  await stack.stop();
  process.exit(0);
});
process.send({ url: stack.url });
