/** A conversation with the coach that keeps its thread, as the app does. */
export const startCoachChat = (user, firstReply = undefined) => {
  let lastReply = firstReply
  const say = async (text, command = undefined) => {
    lastReply = await user.call("sendCoachMessage", {
      body: { text, command, thread_id: lastReply?.thread_id },
    })
    return lastReply
  }
  const tap = (label) =>
    say(
      label,
      lastReply.suggestions.find((suggestion) => suggestion.label === label).action.command,
    )
  return { say, tap }
}

export const listLabels = (reply) => reply.suggestions.map(({ label }) => label)
