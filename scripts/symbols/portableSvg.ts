const INK = "#211e1a"
const GRADIENT = /<(\w+Gradient)( [^>]*?)(?:\/>|>(.*?)<\/\1>)/g

const attributesOf = (tag: string): Record<string, string> =>
  Object.fromEntries(
    [...tag.matchAll(/([\w:-]+)="([^"]*)"/g)].map(([, ...pair]) => pair),
  )

/** react-native-svg ignores `href` on a gradient, so copy in what it inherits. */
function inlineGradients(svg: string) {
  const gradients = [...svg.matchAll(GRADIENT)]
  return svg.replace(GRADIENT, (whole, kind: string, tag: string) => {
    const { href, ...own } = attributesOf(tag)
    if (!href) return whole
    const parent = gradients.find(
      ([, , other]) => `#${attributesOf(other!).id}` === href,
    )!
    const merged = Object.entries({ ...attributesOf(parent[2]!), ...own })
    const written = merged.map(([name, value]) => ` ${name}="${value}"`)
    return `<${kind}${written.join("")}>${parent[3]}</${kind}>`
  })
}

/** Rewrites an SVG so that browsers and react-native-svg draw it alike. */
export const portableSvg = (svg: string) =>
  // Stray text between tags, which browsers ignore, is an error on phones.
  inlineGradients(svg.trim().replace(/>[^<]+</g, "><"))
    .replaceAll("currentColor", INK)
    // react-native-svg reads a gradient offset of ".5" as 0.
    .replaceAll(' offset=".', ' offset="0.')
