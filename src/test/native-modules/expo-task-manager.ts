type TaskExecutor = (body: { data: unknown; error: object | null }) => Promise<unknown>;

const executorsByTaskName = new Map<string, TaskExecutor>();

export function defineTask(taskName: string, executor: TaskExecutor) {
  executorsByTaskName.set(taskName, executor);
}

/** Runs a task as the system does. */
export async function executeMockTask(taskName: string, body: Parameters<TaskExecutor>[0]) {
  const executor = executorsByTaskName.get(taskName);
  if (!executor) throw new Error(`taskName must be a defined task, received ${taskName}`);
  await executor(body);
}
