import { detectMainScript, type Language } from "@sekka/contract"
import { messages } from "../messages.ts"
import { markup, type Markup } from "./markup.ts"

// Mail readers drop style sheets, SVG and web fonts, so the layout is tables and inline styles.

export const COLORS = {
  brand: "#C8102E",
  ink: "#17171C",
  muted: "#63636F",
  hairline: "#E6E6EA",
  wash: "#F6F6F8",
  white: "#FFFFFF",
  success: "#0B7A43",
  successTint: "#E6F5EC",
}

const SCRIPTS = {
  en: {
    direction: "ltr",
    align: "left",
    lineHeight: "1.5",
    fonts: "Montserrat,'Segoe UI',Roboto,Helvetica,Arial,sans-serif",
  },
  ar: {
    direction: "rtl",
    align: "right",
    lineHeight: "1.7",
    fonts: "Alexandria,'Segoe UI',Tahoma,Arial,sans-serif",
  },
}

/** Isolates text from an ad or a person, in the direction of its main script. */
export const renderUserText = (text: string) =>
  markup`<span dir="${SCRIPTS[detectMainScript(text) ?? "en"].direction}">${text}</span>`

export const renderHeading = (text: string) =>
  markup`<h1 style="margin:2px 0 4px;font-size:22px;line-height:1.4">${text}</h1>`

export const renderParagraph = (content: string | Markup) =>
  markup`<p style="margin:0;font-size:14px;color:${COLORS.muted}">${content}</p>`

const BUTTON_STYLE = `display:block;box-sizing:border-box;width:100%;margin-top:20px;padding:13px 16px;border:0;border-radius:10px;background:${COLORS.brand};color:${COLORS.white};font:inherit;font-size:15px;font-weight:600;text-align:center;text-decoration:none;cursor:pointer`

export const renderLinkButton = (label: string, url: string) =>
  markup`<a href="${url}" style="${BUTTON_STYLE}">${label}</a>`

/** A form that posts to the page's own address. */
export const renderSubmitButton = (label: string) =>
  markup`<form method="post"><button style="${BUTTON_STYLE}">${label}</button></form>`

const renderStation = (fill: string) =>
  markup`<td width="14"><div style="width:8px;height:8px;border:3px solid ${COLORS.brand};border-radius:50%;background:${fill}"></div></td>`

const renderMasthead = (language: Language) => markup`
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
    <td width="1" style="font-size:22px;font-weight:700;white-space:nowrap">${messages.appName[language]}&nbsp;&nbsp;</td>
    ${renderStation(COLORS.brand)}
    <td><div style="height:3px;background:${COLORS.brand}"></div></td>
    ${renderStation(COLORS.white)}
  </tr></table>`

interface DocumentParts {
  language: Language
  title: string
  /** The line that mail readers show beside the subject. */
  preview?: string
  content: Markup
  footer?: Markup
}

/** Renders a whole HTML document, for a mail or for a page that a mail links to. */
export const renderDocument = ({
  language,
  title,
  preview = "",
  content,
  footer,
}: DocumentParts) => {
  const { direction, align, lineHeight, fonts } = SCRIPTS[language]
  // Gmail removes the html and body elements, so the table repeats their attributes.
  return markup`<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>${title}</title>
</head>
<body style="margin:0;background:${COLORS.wash}">
  <div style="display:none">${preview}</div>
  <table role="presentation" lang="${language}" dir="${direction}" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:560px;table-layout:fixed;font-family:${fonts};line-height:${lineHeight};color:${COLORS.ink};text-align:${align};word-wrap:break-word">
    <tr><td style="padding:24px 20px 16px">${renderMasthead(language)}</td></tr>
    <tr><td style="padding:0 12px"><div style="padding:20px;border-radius:20px;background:${COLORS.white}">${content}</div></td></tr>
    <tr><td style="padding:16px 20px 32px;font-size:12px;color:${COLORS.muted}">${footer ?? messages.tagline[language]}</td></tr>
  </table>
</body>
</html>`.html
}
