import { defineDictionary } from './dictionary';

export const newsStrings = defineDictionary(
  {
    title: 'Actualités',
    campaigns: 'Campagnes nationales',
    campaignsShort: 'Campagnes',
    latestCampaign: 'Dernière campagne',
    periods: {
      today: 'Aujourd’hui',
      week: '7 derniers jours',
      month: '30 derniers jours',
      earlier: 'Plus ancien',
    },
    unreadBadge: 'Nouveau',
    unread: 'non lu',
    incomingCount: (count: number) =>
      count > 1 ? `${count} nouveaux articles` : '1 nouvel article',
    older: {
      loading: 'Chargement des articles plus anciens',
      load: 'Voir les articles plus anciens',
      failed: 'Les articles plus anciens n’ont pas pu être chargés.',
      end: 'Il n’y a pas d’article plus ancien.',
    },
    empty: {
      title: 'Rien de publié pour l’instant',
      department: 'Les actualités de votre préfecture s’afficheront ici dès leur parution.',
      national: 'Les campagnes du ministère s’afficheront ici dès leur parution.',
      refresh: 'Actualiser',
    },
    search: {
      open: 'Rechercher',
      close: 'Fermer la recherche',
      label: 'Rechercher un article',
      resultCount: (count: number) =>
        `${count} ${count > 1 ? 'articles trouvés' : 'article trouvé'}`,
      emptyTitle: 'Aucun article trouvé',
      emptyText:
        'La recherche porte sur les articles enregistrés sur ce téléphone. Essayez un autre mot.',
      showAll: 'Voir tous les articles',
    },
    article: {
      scopes: { national: 'Campagne nationale', department: 'Préfecture' },
      publishedAt: (time: string) => `Publié ${time}`,
      source: 'Source',
      openSource: 'Ouvrir la source',
      shareLink: (link: string) => `Dans l’application Parvis : ${link}`,
      missingTitle: 'Cet article n’est plus disponible',
      missingText: 'Il a été retiré, ou le lien est incomplet.',
      showNews: 'Voir les actualités',
    },
  },
  {
    title: 'News',
    campaigns: 'National campaigns',
    campaignsShort: 'Campaigns',
    latestCampaign: 'Latest campaign',
    periods: {
      today: 'Today',
      week: 'Last 7 days',
      month: 'Last 30 days',
      earlier: 'Earlier',
    },
    unreadBadge: 'New',
    unread: 'unread',
    incomingCount: (count) => `${count} new ${count > 1 ? 'articles' : 'article'}`,
    older: {
      loading: 'Loading older articles',
      load: 'Show older articles',
      failed: 'Older articles could not be loaded.',
      end: 'There are no older articles.',
    },
    empty: {
      title: 'Nothing published yet',
      department: 'News from your prefecture will appear here as soon as it is published.',
      national: 'The ministry’s campaigns will appear here as soon as they are published.',
      refresh: 'Refresh',
    },
    search: {
      open: 'Search',
      close: 'Close search',
      label: 'Search articles',
      resultCount: (count) => `${count} ${count === 1 ? 'article' : 'articles'} found`,
      emptyTitle: 'No article found',
      emptyText: 'Search covers the articles saved on this phone. Try another word.',
      showAll: 'Show all articles',
    },
    article: {
      scopes: { national: 'National campaign', department: 'Prefecture' },
      publishedAt: (time) => `Published ${time}`,
      source: 'Source',
      openSource: 'Open source',
      shareLink: (link) => `In the Parvis app: ${link}`,
      missingTitle: 'This article is no longer available',
      missingText: 'It was withdrawn, or the link is incomplete.',
      showNews: 'See the news',
    },
  },
);
