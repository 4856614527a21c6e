from app.tasks.definition import TaskDefinition

TASKS: list[TaskDefinition] = []
