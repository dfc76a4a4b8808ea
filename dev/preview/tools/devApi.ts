import { useQuery } from "@tanstack/react-query"
import axios from "axios"
import { API_URL } from "../apiUrl.ts"

const POLL_INTERVAL_MS = 2_000

const http = axios.create({ baseURL: `${API_URL}/dev` })

export const useDevQuery = <Data>(path: string, { isPolled = false } = {}) =>
  useQuery({
    queryKey: [path],
    queryFn: async () => (await http.get<Data>(path)).data,
    refetchInterval: isPolled && POLL_INTERVAL_MS,
  })

export const postToDevServer = async <Data>(path: string, body?: object) =>
  (await http.post<Data>(path, body)).data
