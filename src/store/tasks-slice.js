import { createSlice } from '@reduxjs/toolkit'

export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: [],
  reducers: {
    taskStarted (tasks, { payload: task }) {
      tasks.push({ ...task, progress: 0 })
    },
    taskProgressed (tasks, { payload: { id, progress } }) {
      const task = tasks.find(task => task.id === id)
      if (task) task.progress = progress
    },
    taskEnded: (tasks, { payload: id }) => tasks.filter(task => task.id !== id)
  }
})

export const { taskStarted, taskProgressed, taskEnded } = tasksSlice.actions

export const selectTasks = state => state.tasks

/** The first running task of `kind`, optionally limited to one Session. */
export const selectTask = (state, { kind, sessionId }) =>
  state.tasks.find(task => task.kind === kind && (sessionId === undefined || task.sessionId === sessionId))
