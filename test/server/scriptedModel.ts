import { once } from "node:events"
import { createOpenAiCompatibleModel } from "@sekka/server/platform/model/openAiCompatibleModel.ts"
import express from "express"

const TIMEOUT_MS = 1_500

/** An OpenAI-compatible server on loopback whose next answer a test decides, and our client for it. */
export const startScriptedModel = async () => {
  const requests = []
  let nextMessage = null

  const httpServer = express()
    .post("/v1/chat/completions", express.json(), (request, response) => {
      requests.push(request.body)
      if (!nextMessage) return
      const finishReason = nextMessage.tool_calls ? "tool_calls" : "stop"
      response.json({
        choices: [
          { index: 0, finish_reason: finishReason, message: { role: "assistant", ...nextMessage } },
        ],
      })
    })
    .listen(0, "127.0.0.1")
  await once(httpServer, "listening")

  return {
    requests,
    model: createOpenAiCompatibleModel({
      url: `http://127.0.0.1:${httpServer.address().port}/v1`,
      name: "scripted",
      timeoutMs: TIMEOUT_MS,
    }),
    answerWith: (output) => void (nextMessage = { content: JSON.stringify(output) }),
    answerWithText: (content) => void (nextMessage = { content }),
    callTool: (name) =>
      void (nextMessage = {
        content: null,
        tool_calls: [{ id: "call", type: "function", function: { name, arguments: "{}" } }],
      }),
    stall: () => void (nextMessage = null),
    stop: () => void httpServer.close().closeAllConnections(),
  }
}
